import {Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from '../Text.jsx';
import {Divider} from './Divider.jsx';
import {Row} from './Row.jsx';
import {Stack} from './Stack.jsx';

// `rows` is [[label, value]]; an entry that is false is left out.
export function Facts({rows, large}) {
  return (
    <Stack>
      {rows.filter(Boolean).map(([label, value], index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Row gap={16} spread align="flex-start">
            <Text
              kind={large ? 'lead' : 'body'}
              colour="quiet"
              style={styles.label}>
              {label}
            </Text>
            <Text kind={large ? 'heading' : 'label'} style={styles.value}>
              {value}
            </Text>
          </Row>
        </Fragment>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: {maxWidth: '65%'},
  value: {flex: 1, textAlign: 'right'},
});
