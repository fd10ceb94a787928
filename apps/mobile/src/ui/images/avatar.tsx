import { getAvatarColor, getAvatarInitial } from '@potluck/theme/avatar';
import { AVATAR_TEXT_COLOR, RADII } from '@potluck/theme/tokens';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { FillImage, type FillImageProps } from './fill-image';

interface AvatarProps {
  name: string;
  source?: FillImageProps['source'] | null;
  size?: number;
}

/** Decorative. The initial stays under the image, so it shows while loading and after a failure. */
export const Avatar = memo(function Avatar({ name, source, size = 40 }: AvatarProps) {
  const initial = getAvatarInitial(name);
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: getAvatarColor(name) }]}
    >
      {initial ? (
        <Text
          allowFontScaling={false}
          style={[
            styles.initial,
            { fontSize: Math.round(size * 0.42), lineHeight: Math.round(size * 0.6) },
          ]}
        >
          {initial}
        </Text>
      ) : (
        <UserRound size={size / 2} color={AVATAR_TEXT_COLOR} strokeWidth={1.5} />
      )}
      {source && <FillImage source={source} />}
    </View>
  );
});

const styles = StyleSheet.create({
  circle: {
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  initial: { color: AVATAR_TEXT_COLOR, fontWeight: '600' },
});
