import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/components/ui/text';
import { CAPTION_LINE_HEIGHT_EM } from '@/lib/layouts/tileText';

interface SizedTextProps extends Omit<TextProps, 'style'> {
  fontSize: number;
  lineHeight?: number;
}

/** Tabular text whose `fontSize` already includes the system's text scale, where that applies. */
export function SizedText({
  fontSize,
  lineHeight = fontSize * CAPTION_LINE_HEIGHT_EM,
  ...props
}: SizedTextProps): ReactElement {
  return <Text isTabular allowFontScaling={false} style={{ fontSize, lineHeight }} {...props} />;
}
