import { useState } from 'react';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTranslation } from '@/i18n';
import { makeStyles, useTheme } from '@/theme';
import { useFieldStyles } from './field';
import { Icon } from './icon';
import { IconButton } from './icon-button';

interface SearchBoxProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the label that a screen reader says. */
  placeholder: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchBox({ value, onChangeText, placeholder, style }: SearchBoxProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[fieldStyles.box, styles.box, focused && fieldStyles.focused, style]}>
      <Icon name="search-outline" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        placeholder={placeholder}
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[fieldStyles.input, styles.input]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.field.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  box: { minHeight: 46, paddingLeft: space.md, borderColor: colors.hairline },
  input: { paddingHorizontal: space.sm },
}));
