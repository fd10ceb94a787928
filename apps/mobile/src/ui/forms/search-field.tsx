import { RADII, SPACING } from '@potluck/theme/tokens';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { IconButton } from '../controls/icon-button';
import { Icon } from '../images/icon';
import { TextField, type TextFieldProps } from './text-field';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { label, value, onChangeText } = props;
  return (
    <TextField
      isLabelHidden
      placeholder={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      frameStyle={styles.frame}
      leading={<Icon icon={Search} size={18} color="textMuted" />}
      trailing={
        value !== '' && (
          <IconButton icon={X} label="Clear" color="textMuted" onPress={() => onChangeText('')} />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 48, borderRadius: RADII.pill, paddingRight: SPACING.xs },
});
