import type { ReactElement, ReactNode } from 'react';
import { Platform, type StyleProp, View, type ViewStyle } from 'react-native';

type Props = { when: boolean; style: StyleProp<ViewStyle>; children: ReactNode };

/** While `when` holds, no screen reader or keyboard reaches the children. They stay mounted. */
export const Inert = ({ when, style, children }: Props): ReactElement => (
  <View collapsable={false} aria-hidden={when} {...(Platform.OS === 'web' && { inert: when })} style={style}>
    {children}
  </View>
);
