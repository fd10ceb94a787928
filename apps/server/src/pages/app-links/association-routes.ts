import type { FastifyInstance } from 'fastify';
import type { Config } from '../../infrastructure/config/config';

/** Serves the files by which iOS and Android open links in the installed app. */
export function registerAssociationRoutes(app: FastifyInstance, { appLinks }: Config): void {
  const { iosAppId, androidPackageName, androidCertificateFingerprints } = appLinks;
  if (iosAppId) {
    app.get('/.well-known/apple-app-site-association', () => ({
      applinks: {
        details: [
          {
            appIDs: [iosAppId],
            components: [{ '/': '/i/*/*', exclude: true }, { '/': '/i/*' }, { '/': '/j/*' }],
          },
        ],
      },
    }));
  }
  if (androidPackageName && androidCertificateFingerprints.length > 0) {
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidPackageName,
          sha256_cert_fingerprints: androidCertificateFingerprints,
        },
      },
    ]);
  }
}
