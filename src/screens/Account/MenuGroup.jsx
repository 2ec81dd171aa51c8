import {Children, Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {MenuRow} from '../../components/controls/MenuRow.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Divider} from '../../components/layout/Divider.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {useSignOut} from '../../hooks/useSignOut.js';
import {useWords} from '../../hooks/useWords.js';

// Rows or switches in one card, with a hairline between them.
export function MenuGroup({title, note, gap = 0, children}) {
  const card = (
    <Card gap={gap} style={[styles.card, {paddingVertical: gap}]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
  return title ? (
    <Section title={title} note={note}>
      {card}
    </Section>
  ) : (
    card
  );
}

export function SignOutRow() {
  const {t} = useWords();
  return (
    <MenuRow
      icon="log-out-outline"
      label={t('account.signOut')}
      endIcon={null}
      onPress={useSignOut()}
    />
  );
}

const styles = StyleSheet.create({card: {paddingHorizontal: 14}});
