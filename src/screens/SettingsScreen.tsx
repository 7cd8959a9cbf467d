import { Hint } from '@/components/common/Hint';
import { IconRow } from '@/components/common/IconRow';
import { ShieldCheck } from '@/components/common/icons';
import { Screen } from '@/components/common/Screen';
import { ScrollingBody } from '@/components/common/ScrollingBody';
import { TitledHeader } from '@/components/common/TitledHeader';
import { Help } from '@/components/settings/Help';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { UnlockStatus } from '@/components/settings/UnlockStatus';

import appConfig from '../../app.json';

export function SettingsScreen() {
  return (
    <Screen>
      <TitledHeader title="Settings" />
      <ScrollingBody>
        <SettingsSection title="Unlock">
          <UnlockStatus />
        </SettingsSection>
        <SettingsSection title="Privacy">
          <IconRow
            icon={ShieldCheck}
            title="Everything stays on this device"
            detail="Cluepress uploads nothing and needs no account."
          />
        </SettingsSection>
        <SettingsSection title="Help">
          <Help />
        </SettingsSection>
        <Hint>{`Cluepress ${appConfig.expo.version}`}</Hint>
      </ScrollingBody>
    </Screen>
  );
}
