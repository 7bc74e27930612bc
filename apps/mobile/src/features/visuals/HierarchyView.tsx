import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Stack';
import { createStylesHook } from '@/theme/createStylesHook';
import { spacing } from '@/theme/tokens';

import { EntryBox, getEntryAccent } from './EntryBox';
import type { VisualProps } from './types';

export function HierarchyView(props: VisualProps<'hierarchy'>): ReactElement {
  const styles = useStyles();
  const { root, children } = props.visual;
  const rootAccent = getEntryAccent(props, root);
  return (
    <View>
      <EntryBox accent={rootAccent} style={styles.root}>
        <AppText variant="label" tone={rootAccent}>
          {root}
        </AppText>
      </EntryBox>
      {children.map(({ label, detail }, index) => {
        const accent = getEntryAccent(props, label);
        return (
          <Row key={index} align="stretch">
            <View style={styles.connector}>
              <View style={styles.branch} />
              <View style={[styles.trunk, index === children.length - 1 && styles.hidden]} />
            </View>
            <EntryBox accent={accent} isFlexible style={styles.child}>
              <AppText variant={accent ? 'label' : 'small'} tone={accent}>
                {label}
              </AppText>
              {detail !== null && (
                <AppText variant="caption" tone="secondary">
                  {detail}
                </AppText>
              )}
            </EntryBox>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  root: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: spacing.md },
  connector: { width: spacing.md, marginLeft: spacing.md },
  branch: { flex: 1, borderLeftWidth: 2, borderBottomWidth: 2, borderColor: colors.border },
  trunk: { flex: 1, borderLeftWidth: 2, borderColor: colors.border },
  hidden: { opacity: 0 },
  child: { marginTop: spacing.xs, paddingVertical: 3 },
}));
