import { translator } from '../../../platform/translate';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { nl } from './nl';
import { pt } from './pt';

export type PortalText = keyof typeof en;

export const portalText = translator({ en, es, fr, de, it, pt, nl });

export function isPortalText(key: string): key is PortalText {
  return Object.hasOwn(en, key);
}
