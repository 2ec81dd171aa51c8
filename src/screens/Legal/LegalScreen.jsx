import {Body} from '../../components/layout/Body.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {Text} from '../../components/Text.jsx';
import {useWords} from '../../hooks/useWords.js';
import {LEGAL_PAGES} from '../../i18n/legal/index.js';

export function LegalScreen({route: {params}}) {
  const {language} = useWords();
  const {title, sections} = (LEGAL_PAGES[params.page] ??
    LEGAL_PAGES.guidelines)[language];
  return (
    <Screen title={title}>
      <Body gap={24}>
        {Object.entries(sections).map(([heading, text]) => (
          <Section key={heading} large title={heading}>
            <Text kind="lead" colour="body">
              {text}
            </Text>
          </Section>
        ))}
      </Body>
    </Screen>
  );
}
