import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App/App';
import { phoneServices } from '@/services/phone/phoneServices';

import { createFakeStore } from '../fakeStore';

const services = { ...phoneServices, billing: createFakeStore(process.env.EXPO_PUBLIC_FAKE_STORE) };

registerRootComponent(() => createElement(App, { services }));
