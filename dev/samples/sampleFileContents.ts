import {PDFDocument, StandardFonts} from '@cantoo/pdf-lib';
import {darkColors} from '../../helpers/tokens';

const DIAGRAM_BOXES = [
  {x: 600, y: 130, name: 'Console', address: '10.101.0.1'},
  {x: 600, y: 400, name: 'FOH switch', address: '10.101.0.2'},
  {x: 220, y: 670, name: 'Node SL', address: '10.101.0.11'},
  {x: 600, y: 670, name: 'Node SR', address: '10.101.0.12'},
  {x: 980, y: 670, name: 'Dimmers', address: '10.101.0.13'},
];

export async function createNotePdf(
  title: string,
  lines: string[],
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage();
  page.drawText(title, {
    x: 56,
    y: 760,
    size: 24,
    font: await pdf.embedFont(StandardFonts.HelveticaBold),
  });
  page.drawText(lines.join('\n'), {x: 56, y: 716, size: 14, lineHeight: 26});
  return pdf.save();
}

export async function createNetworkDiagramPng(): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(1200, 800);
  const context = canvas.getContext('2d')!;
  const [, hub] = DIAGRAM_BOXES;
  context.fillStyle = darkColors.surfaceRaised;
  context.fillRect(0, 0, canvas.width, canvas.height);
  Object.assign(context, {
    strokeStyle: darkColors.data,
    lineWidth: 8,
    font: '38px sans-serif',
    textAlign: 'center',
  });
  for (const {x, y} of DIAGRAM_BOXES) {
    context.stroke(new Path2D(`M${hub.x} ${hub.y}H${x}V${y}`));
  }
  for (const {x, y, name, address} of DIAGRAM_BOXES) {
    context.fillStyle = darkColors.dataFill;
    context.fillRect(x - 150, y - 70, 300, 140);
    context.fillStyle = darkColors.onFill;
    context.fillText(name, x, y - 10);
    context.fillText(address, x, y + 40);
  }
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}
