import type { Page } from '@playwright/test';

import { COMPACT_FONT_SCALE, getMaxFontScale, TEXT_VARIANTS } from '../../src/ui/typography';

export interface Device {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  hasMainStatesOnly?: boolean;
  hasLargeText?: boolean;
}

const STANDARD_PHONE: Device = { viewport: { width: 393, height: 852 }, insets: { top: 54, bottom: 34 } };

export const DEVICES: Record<string, Device> = {
  '393x852': STANDARD_PHONE,
  '375x667': { viewport: { width: 375, height: 667 }, insets: { top: 20, bottom: 0 } },
  ipad: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 }, hasMainStatesOnly: true },
  'large-text': { ...STANDARD_PHONE, hasMainStatesOnly: true, hasLargeText: true },
};

export async function emulateSafeArea(page: Page, { insets }: Device): Promise<void> {
  const protocol = await page.context().newCDPSession(page);
  await protocol.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Approximates Dynamic Type at 2×, which a browser lacks, with the limits that the app's text components set. */
export async function emulateLargeText(page: Page): Promise<void> {
  const scalesByFontSize = Object.fromEntries(
    Object.values(TEXT_VARIANTS).map(({ fontSize }) => [fontSize, getMaxFontScale(fontSize)]),
  );
  await page.evaluate(
    ([scales, compactScale]) => {
      for (const element of document.querySelectorAll<HTMLElement>('div[dir], span, h1, input, textarea')) {
        const fontSize = parseFloat(element.style.fontSize);
        const isNumeral = element.style.marginTop.startsWith('-');
        if (!fontSize || isNumeral) continue;
        const isCompact = getComputedStyle(element).whiteSpace === 'nowrap';
        const scale = Math.min(scales[fontSize] ?? 1, isCompact ? compactScale : Infinity);
        Object.assign(element.style, {
          fontSize: `${fontSize * scale}px`,
          lineHeight: `${parseFloat(element.style.lineHeight) * scale}px`,
        });
      }
    },
    [scalesByFontSize, COMPACT_FONT_SCALE] as const,
  );
}
