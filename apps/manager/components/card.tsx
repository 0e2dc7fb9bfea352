import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { makeStyles, useTheme, type Tone } from '@/theme';
import { Text } from './text';
import { Touchable } from './touchable';

interface CardProps extends Pick<ViewProps, 'onLayout' | 'testID' | 'children'> {
  title?: string;
  description?: string;
  /** Tints the whole card. */
  tone?: Tone;
  /** Draws a bar down the left edge. */
  edge?: Tone;
  /** No padding, for a map or a table that reaches the edges. */
  flush?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  /** A control at the right, kept outside the card's own press target. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Card(props: CardProps) {
  const { title, description, tone, edge, flush, onPress, trailing, children } = props;
  const styles = useStyles();
  const { tones } = useTheme();
  const bodyStyle = [styles.body, !flush && styles.padded, !!trailing && styles.beside, props.contentStyle];
  const body = (
    <>
      {title || description ? (
        <View style={styles.heading}>
          {title ? (
            <Text variant="title" color="brand" {...(!onPress && { role: 'heading', 'aria-level': 2 })}>
              {title}
            </Text>
          ) : null}
          {description ? <Text color="textMeta">{description}</Text> : null}
        </View>
      ) : null}
      {children}
    </>
  );
  return (
    <View
      onLayout={props.onLayout}
      testID={props.testID}
      style={[
        styles.card,
        flush && styles.clipped,
        tone && { backgroundColor: tones[tone].tint, borderColor: tones[tone].tint },
        edge && { borderLeftWidth: 4, borderLeftColor: tones[edge].text },
        props.style,
      ]}
    >
      {onPress ? (
        <Touchable aria-label={props.accessibilityLabel} onPress={() => onPress()} style={bodyStyle}>
          {body}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{body}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space, cardShadow }) => ({
  card: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
  clipped: { overflow: 'hidden' },
  body: { flex: 1, borderRadius: radius.card },
  padded: { gap: 10, padding: 14 },
  beside: { paddingRight: space.sm },
  heading: { gap: 2 },
  trailing: { justifyContent: 'center', paddingRight: 10 },
}));
