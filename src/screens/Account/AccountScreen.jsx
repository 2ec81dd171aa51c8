import {regionName} from '@gyeol/domain/regions';
import {View} from 'react-native';
import {MenuRow} from '../../components/controls/MenuRow.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Divider} from '../../components/layout/Divider.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Wash} from '../../components/layout/Wash.jsx';
import {NoticeBell} from '../../components/NoticeBell.jsx';
import {Photo} from '../../components/photos/Photo.jsx';
import {Text} from '../../components/Text.jsx';
import {useAccount} from '../../hooks/useAccount.js';
import {useSignOut} from '../../hooks/useSignOut.js';
import {useWords} from '../../hooks/useWords.js';
import {LEGAL_PAGES} from '../../i18n/legal/index.js';
import {dotted} from '../../i18n/phrases.js';

// Each row is [screen, icon], under the title of account.menu.<screen>.
const ROLE_ROWS = {
  customer: [['HairProfile', 'sparkles-outline']],
  designer: [
    ['EditProfile', 'storefront-outline'],
    ['Hours', 'time-outline'],
  ],
  admin: [
    ['Suspensions', 'ban-outline'],
    ['ModerationLog', 'reader-outline'],
    ['Campaigns', 'megaphone-outline'],
  ],
};

const COMMON_ROWS = [
  ['Settings', 'settings-outline'],
  ['Contact', 'mail-outline'],
];

export function AccountScreen({navigation}) {
  const {t, language} = useWords();
  const {role, displayName, email, regionCode, photoUrl} = useAccount();
  const signOut = useSignOut();
  const isTab = role !== 'customer';
  return (
    <Screen
      isTab={isTab}
      title={t('tabs.Account')}
      actions={isTab && <NoticeBell />}>
      <Body gap={8}>
        <Wash>
          <Row gap={12}>
            <Photo
              url={photoUrl}
              icon="person-outline"
              width={54}
              size="thumb"
            />
            <Stack grow gap={0}>
              <Text kind="heading">{displayName}</Text>
              <Text lines={1}>{email}</Text>
              <Text kind="small" colour="body">
                {dotted([
                  t(`account.roles.${role}`),
                  regionName(regionCode, language),
                ])}
              </Text>
            </Stack>
          </Row>
        </Wash>
        <View>
          {[...ROLE_ROWS[role], ...COMMON_ROWS].map(([screen, icon]) => (
            <MenuRow
              key={screen}
              icon={icon}
              label={t(`account.menu.${screen}`)}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </View>
        <Divider />
        <View>
          {Object.entries(LEGAL_PAGES).map(([page, texts]) => (
            <MenuRow
              key={page}
              icon="document-text-outline"
              label={texts[language].title}
              onPress={() => navigation.navigate('Legal', {page})}
            />
          ))}
        </View>
        <Divider />
        <MenuRow
          icon="log-out-outline"
          label={t('account.signOut')}
          endIcon={null}
          onPress={signOut}
        />
      </Body>
    </Screen>
  );
}
