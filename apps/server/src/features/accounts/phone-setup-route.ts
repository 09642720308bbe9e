import { PHONE_SETUP_PATH, type PhoneSetup } from '@fti/domain/wire/phone-setup';
import bwipjs from 'bwip-js/node';
import type { FastifyInstance } from 'fastify';
import type { ServerConfig } from '../../infrastructure/runtime/config';
import type { Services } from '../../infrastructure/services/services';

/** Four modules, of two points each. */
const QUIET_ZONE_POINTS = 8;

function buildPhoneSetup({ publicUrl, androidInstallUrl, iosInstallUrl }: ServerConfig): PhoneSetup {
  const pageUrl = new URL('/get-app', publicUrl).href;
  return {
    android_install_url: androidInstallUrl ?? null,
    ios_install_url: iosInstallUrl ?? null,
    page_url: pageUrl,
    qr_code_svg: bwipjs.toSVG({
      bcid: 'qrcode',
      text: pageUrl,
      padding: QUIET_ZONE_POINTS,
      backgroundcolor: 'FFFFFF',
    }),
  };
}

export function registerPhoneSetupRoute(app: FastifyInstance, { config }: Services): void {
  let phoneSetup: PhoneSetup | undefined;
  app.get(PHONE_SETUP_PATH, () => (phoneSetup ??= buildPhoneSetup(config)));
}
