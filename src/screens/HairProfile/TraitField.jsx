import {HAIR_TRAITS} from '@gyeol/domain/hair';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Columns} from '../../components/layout/Columns.jsx';
import {Section} from '../../components/layout/Section.jsx';
import {Text} from '../../components/Text.jsx';
import {useWords} from '../../hooks/useWords.js';
import {colours} from '../../theme/index.js';
import {TraitDrawing} from './TraitDrawing.jsx';

export function TraitField({form, trait}) {
  const {t} = useWords();
  const title = t(`hair.traits.${trait}`);
  return (
    <View role="group" aria-label={title}>
      <Section title={title} note={t(`hair.tests.${trait}`)}>
        <Columns gap={6}>
          {HAIR_TRAITS[trait].map(value => {
            const isOn = form.values[trait] === value;
            return (
              <Card
                key={value}
                role="radio"
                aria-checked={isOn}
                gap={2}
                onPress={() => form.set(trait, isOn ? null : value)}
                style={[styles.choice, isOn && styles.on]}>
                <TraitDrawing trait={trait} value={value} isOn={isOn} />
                <Text
                  kind="smallStrong"
                  colour={isOn ? 'brand' : 'ink'}
                  centred>
                  {t(`hair.${trait}.${value}`)}
                </Text>
                <Text kind="small" centred>
                  {t(`hair.signs.${trait}.${value}`)}
                </Text>
                {isOn && (
                  <View style={styles.tick}>
                    <Icon name="checkmark-circle" size={16} colour="brand" />
                  </View>
                )}
              </Card>
            );
          })}
        </Columns>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 8,
    borderColor: colours.line,
  },
  on: {borderColor: colours.brand, backgroundColor: colours.brandTint},
  tick: {position: 'absolute', top: 4, right: 4},
});
