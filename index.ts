import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App/App';
import { phoneServices } from '@/services/phone/phoneServices';

registerRootComponent(() => createElement(App, { services: phoneServices }));
