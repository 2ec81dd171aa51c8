import {LANGUAGES} from '@gyeol/domain/accounts';
import {MUTABLE_TOPICS} from '@gyeol/domain/notices/index';
import {StyleSheet} from 'react-native';
import {toggled} from '../../components/controls/Choices.jsx';
import {MenuRow} from '../../components/controls/MenuRow.jsx';
import {Toggle} from '../../components/controls/Toggle.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {MenuSheet} from '../../components/overlays/MenuSheet.jsx';
import {Text} from '../../components/Text.jsx';
import {useAccount} from '../../hooks/useAccount.js';
import {useDevice} from '../../hooks/useDevice.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {LANGUAGE_NAMES} from '../../i18n/resources.js';
import {useChangeSettingsMutation} from '../../queries/account.js';
import {MenuGroup, SignOutRow} from './MenuGroup.jsx';

export function SettingsScreen({navigation}) {
  const {t, language} = useWords();
  const open = useOverlays();
  const {appVersion} = useDevice();
  const {role, mutedTopics = [], wantsEmail, adTrackingOptOut} = useAccount();
  const [changeSettings] = useChangeSettingsMutation();
  const save = changes => changeSettings(changes).unwrap();
  const isMember = role !== 'admin';

  const chooseLanguage = () =>
    open(MenuSheet, {
      title: t('account.language'),
      options: LANGUAGES.map(each => ({
        label: LANGUAGE_NAMES[each],
        isChosen: each === language,
        onPress: () => save({language: each}),
      })),
    });

  return (
    <Screen title={t('account.menu.Settings')}>
      <Body>
        <MenuGroup title={t('tabs.Account')}>
          <MenuRow
            icon="person-outline"
            label={t('account.details')}
            onPress={() => navigation.navigate('EditAccount')}
          />
          <MenuRow
            icon="globe-outline"
            label={t('account.language')}
            value={LANGUAGE_NAMES[language]}
            onPress={chooseLanguage}
          />
          {isMember && (
            <MenuRow
              icon="ban-outline"
              label={t('account.blocked')}
              onPress={() => navigation.navigate('BlockedPeople')}
            />
          )}
        </MenuGroup>
        <MenuGroup
          gap={4}
          title={t('account.notifications')}
          note={isMember && t('account.notificationsNote')}>
          {isMember &&
            MUTABLE_TOPICS.map(topic => (
              <Toggle
                key={topic}
                label={t(`account.topics.${topic}`)}
                isOn={!mutedTopics.includes(topic)}
                onChange={() =>
                  save({mutedTopics: toggled(mutedTopics, topic)})
                }
              />
            ))}
          <Stack gap={0} style={styles.noted}>
            <Toggle
              label={t('account.byEmail')}
              note={t('account.byEmailNote')}
              isOn={wantsEmail}
              onChange={isOn => save({wantsEmail: isOn})}
            />
          </Stack>
        </MenuGroup>
        <MenuGroup gap={12} title={t('account.privacy')}>
          <Toggle
            label={t('account.adOptOut')}
            note={t('account.adOptOutNote')}
            isOn={adTrackingOptOut}
            onChange={isOn => save({adTrackingOptOut: isOn})}
          />
        </MenuGroup>
        <MenuGroup>
          <SignOutRow />
          <MenuRow
            icon="trash-outline"
            colour="caution"
            label={t('account.delete')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </MenuGroup>
        <Text kind="small" centred>
          {t('account.version', {version: appVersion})}
        </Text>
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({noted: {paddingVertical: 6}});
