/** A month has dozens of icons in a few shapes, so each shape is drawn once and the cells refer to it. */
import { memo, type ReactElement } from 'react';
import { useTheme } from '@/theme';
import { MARK_ICONS, MARK_SIZE, MARK_STROKE, type MarkLook } from '../marks';

export const MarkIcon = memo(function MarkIcon({ shape, color }: MarkLook): ReactElement {
  return (
    <svg aria-hidden width={MARK_SIZE} height={MARK_SIZE} color={useTheme().colors[color]}>
      <use href={`#mark-${shape}`} />
    </svg>
  );
});

export const MarkShapes = memo(function MarkShapes(): ReactElement {
  return (
    <div hidden>
      {Object.entries(MARK_ICONS).map(([shape, Shape]) => (
        <Shape key={shape} id={`mark-${shape}`} size={MARK_SIZE} strokeWidth={MARK_STROKE} />
      ))}
    </div>
  );
});
