import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '../../theme';
import { AppText, Star } from '../ui';

interface MemberAvatarProps {
  name: string;
  size: number;
}

/** The member's initial on a star, for a dark background. */
export function MemberAvatar({ name, size }: MemberAvatarProps): ReactElement {
  const [initial = ''] = name.trim();
  return (
    <View aria-hidden>
      <Star size={size} fill={colors.darkSurface} stroke={colors.gold}>
        <AppText
          weight="semiBold"
          color="goldOnDark"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.56 }}
        >
          {initial.toUpperCase()}
        </AppText>
      </Star>
    </View>
  );
}
