import {LANGUAGES} from '@gyeol/domain/accounts';
import {MUTABLE_TOPICS} from '@gyeol/domain/notices/index';
import {View} from 'react-native';
import {toggled} from '../../components/controls/Choices.jsx';
import {MenuRow} from '../../components/controls/MenuRow.jsx';
import {Toggle} from '../../components/controls/Toggle.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Divider} from '../../components/layout/Divider.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {MenuSheet} from '../../components/overlays/MenuSheet.jsx';
import {Text} from '../../components/Text.jsx';
import {useAccount} from '../../hooks/useAccount.js';
import {useDevice} from '../../hooks/useDevice.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useSignOut} from '../../hooks/useSignOut.js';
import {useWords} from '../../hooks/useWords.js';
import {LANGUAGE_NAMES} from '../../i18n/resources.js';
import {useEditAccountMutation} from '../../queries/account.js';

export function SettingsScreen({navigation}) {
  const {t, language} = useWords();
  const open = useOverlays();
  const {appVersion} = useDevice();
  const account = useAccount();
  const signOut = useSignOut();
  const [editAccount] = useEditAccountMutation();
  const save = changes => editAccount(changes).unwrap();
  const {mutedTopics} = account;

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
      <Body gap={12}>
        <View>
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
          <MenuRow
            icon="ban-outline"
            label={t('account.blocked')}
            onPress={() => navigation.navigate('BlockedPeople')}
          />
        </View>
        <Divider />
        <Section
          large
          title={t('account.notifications')}
          note={t('account.notificationsNote')}>
          <View>
            {account.role !== 'admin' &&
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
            <Toggle
              label={t('account.byEmail')}
              note={t('account.byEmailNote')}
              isOn={account.wantsEmail}
              onChange={wantsEmail => save({wantsEmail})}
            />
          </View>
        </Section>
        <Divider />
        <Section large title={t('account.privacy')}>
          <Toggle
            label={t('account.adOptOut')}
            note={t('account.adOptOutNote')}
            isOn={account.adTrackingOptOut}
            onChange={adTrackingOptOut => save({adTrackingOptOut})}
          />
          <MenuRow
            icon="trash-outline"
            colour="caution"
            label={t('account.delete')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Section>
        <Divider />
        <MenuRow
          icon="log-out-outline"
          label={t('account.signOut')}
          endIcon={null}
          onPress={signOut}
        />
        <Text kind="small" centred>
          {t('account.version', {version: appVersion})}
        </Text>
      </Body>
    </Screen>
  );
}
