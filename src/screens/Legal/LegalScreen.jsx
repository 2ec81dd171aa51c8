import {IconTile} from '../../components/IconTile.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Wash} from '../../components/layout/Wash.jsx';
import {Text} from '../../components/Text.jsx';
import {useWords} from '../../hooks/useWords.js';
import {LEGAL_PAGES} from '../../i18n/legal/index.js';

export function LegalScreen({route: {params}}) {
  const {language} = useWords();
  const page = LEGAL_PAGES[params.page] ?? LEGAL_PAGES.guidelines;
  const {title, summary, sections} = page[language];
  return (
    <Screen title={title}>
      <Body>
        <Wash>
          <Row gap={12}>
            <IconTile icon={page.icon} tone="solid" />
            <Text kind="label" grow>
              {summary}
            </Text>
          </Row>
        </Wash>
        {Object.entries(sections).map(([heading, text], index) => (
          <Stack key={heading} gap={4}>
            <Text kind="name" role="heading">
              <Text kind="name" colour="brand">{`${index + 1}  `}</Text>
              {heading}
            </Text>
            <Text kind="lead" colour="body">
              {text}
            </Text>
          </Stack>
        ))}
      </Body>
    </Screen>
  );
}
