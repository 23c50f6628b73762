import { route } from '../api/route';

const sellerPdf = { method: 'GET', access: 'user', download: 'application/pdf' } as const;

export const downloadPackingSlip = route({
  ...sellerPdf,
  path: '/api/shipments/:id/packing-slip.pdf',
  summary: "Download the box's list of contents, with its code as a barcode",
});

export const downloadReceipt = route({
  ...sellerPdf,
  path: '/api/shipments/:id/receipt.pdf',
  summary: 'Download the receipt of a shipment that is paid or returned',
});
