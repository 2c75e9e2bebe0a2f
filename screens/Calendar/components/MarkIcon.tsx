import { memo, type ReactElement } from 'react';
import { Glyph } from '@/components/Glyph';
import { MARK_ICONS, MARK_SIZE, MARK_STROKE, type MarkLook } from '../marks';

export const MarkIcon = memo(function MarkIcon({ shape, color }: MarkLook): ReactElement {
  return <Glyph icon={MARK_ICONS[shape]} color={color} size={MARK_SIZE} strokeWidth={MARK_STROKE} />;
});

/** Only a browser can share one drawing between icons. */
export const MarkShapes = (): null => null;
