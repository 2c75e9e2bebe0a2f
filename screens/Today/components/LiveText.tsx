import type { ComponentProps, ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { usePresent } from '@/store/app';
import type { Live } from '../readout';

type Props = Omit<ComponentProps<typeof AppText>, 'children'> & { text: string | Live };

/** The only thing on Today that a passing minute redraws. */
export const LiveText = ({ text, ...props }: Props): ReactElement => (
  <AppText tabular {...props}>
    {usePresent(({ now }) => (typeof text === 'string' ? text : text(now)))}
  </AppText>
);
