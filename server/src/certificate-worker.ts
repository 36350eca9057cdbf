import type { CertificateData } from './certificate/certificate-data';
import { renderCertificate } from './certificate/render-certificate';

// Exits when the parent does. A rejection also ends the process, which the parent reports.
process.on('message', (data: CertificateData) => {
  void renderCertificate(data).then((content) => process.send?.(content));
});
