import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so its target is far larger than the track. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        {...rowProps}
        accessory={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
