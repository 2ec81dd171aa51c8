import {regionName} from '@gyeol/domain/regions';
import {Path, Svg} from 'react-native-svg';
import {MenuRow} from '../../components/controls/MenuRow.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Wash} from '../../components/layout/Wash.jsx';
import {NoticeBell} from '../../components/NoticeBell.jsx';
import {Photo} from '../../components/photos/Photo.jsx';
import {Text} from '../../components/Text.jsx';
import {useAccount} from '../../hooks/useAccount.js';
import {useWords} from '../../hooks/useWords.js';
import {LEGAL_PAGES} from '../../i18n/legal/index.js';
import {dotted} from '../../i18n/phrases.js';
import {colours} from '../../theme/index.js';
import {MARK_PATH} from '../../theme/mark.js';
import {MenuGroup, SignOutRow} from './MenuGroup.jsx';

const SETTINGS = ['Settings', 'settings-outline'];
const CONTACT = ['Contact', 'mail-outline'];

// Each row is [screen, icon], under the title of account.menu.<screen>.
const ROWS = {
  customer: [['HairProfile', 'sparkles-outline'], SETTINGS, CONTACT],
  designer: [
    ['EditProfile', 'storefront-outline'],
    ['Hours', 'time-outline'],
    SETTINGS,
    CONTACT,
  ],
  admin: [
    ['Suspensions', 'ban-outline'],
    ['ModerationLog', 'reader-outline'],
    ['Campaigns', 'megaphone-outline'],
    SETTINGS,
  ],
};

function MemberCard() {
  const {t, language} = useWords();
  const {role, displayName, email, regionCode, photoUrl} = useAccount();
  return (
    <Wash tone="brand">
      <Row gap={14}>
        {photoUrl && <Photo url={photoUrl} width={60} size="thumb" />}
        <Stack grow gap={2}>
          <Text kind="title" colour="white">
            {displayName}
          </Text>
          <Text kind="label" colour="white">
            {dotted([
              t(`account.roles.${role}`),
              regionName(regionCode, language),
            ])}
          </Text>
          <Text kind="small" colour="brandTint" lines={1}>
            {email}
          </Text>
        </Stack>
        {!photoUrl && (
          <Svg width={52} height={52} viewBox="0 0 32 32" aria-hidden>
            <Path d={MARK_PATH} fill={colours.brandBar} />
          </Svg>
        )}
      </Row>
    </Wash>
  );
}

export function AccountScreen({navigation}) {
  const {t, language} = useWords();
  const {role} = useAccount();
  const isTab = role !== 'customer';
  return (
    <Screen
      isTab={isTab}
      title={t('tabs.Account')}
      actions={isTab && <NoticeBell />}>
      <Body gap={16}>
        <MemberCard />
        <MenuGroup>
          {ROWS[role]?.map(([screen, icon]) => (
            <MenuRow
              key={screen}
              icon={icon}
              label={t(`account.menu.${screen}`)}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </MenuGroup>
        <MenuGroup>
          {Object.entries(LEGAL_PAGES).map(([page, texts]) => (
            <MenuRow
              key={page}
              icon={texts.icon}
              label={texts[language].title}
              onPress={() => navigation.navigate('Legal', {page})}
            />
          ))}
        </MenuGroup>
        <MenuGroup>
          <SignOutRow />
        </MenuGroup>
      </Body>
    </Screen>
  );
}
