import type {PageContent} from './pdfJsPage';

/** Every page in one zoomable column. Only the pages near the viewport hold a canvas. */
export const VIEWER_PAGE: PageContent = {
  css: `
section {position: relative; width: calc(100% - 24px); max-width: 1000px; margin: 12px auto; background: white}
section canvas {position: absolute; width: 100%; height: 100%}
output {position: fixed; right: 20px; bottom: 20px; padding: 5px 10px; border-radius: 13px; font: 500 13px system-ui; color: white; background: rgb(0 0 0 / 70%)}
`,
  script: `
const MAX_CANVAS_PIXEL_COUNT = 12e6;
const ZOOM_DEBOUNCE_MS = 200;
const sections = [];
const nearbySections = new Set();

async function renderSection(pdf, section) {
  const page = await pdf.getPage(sections.indexOf(section) + 1);
  if (!nearbySections.has(section)) {
    return;
  }
  const {width, height} = page.getViewport({scale: 1});
  section.style.aspectRatio = width / height;
  const pixelRatio = Math.max(2, devicePixelRatio) * visualViewport.scale;
  const maxScale = Math.sqrt(MAX_CANVAS_PIXEL_COUNT / (width * height));
  const canvas = await renderCanvas(page, Math.min((section.clientWidth * pixelRatio) / width, maxScale));
  if (nearbySections.has(section)) {
    section.replaceChildren(canvas);
  }
  sendMessage({kind: 'rendered'});
  // Screen readers read the fallback content of a canvas.
  canvas.textContent = (await page.getTextContent()).items.map(item => item.str).join(' ');
}

function getFirstVisiblePageNumber() {
  const index = sections.findIndex(section => {
    const {top, height} = section.getBoundingClientRect();
    return top + height / 2 > 0;
  });
  return index === -1 ? sections.length : index + 1;
}

async function showPages(pdf) {
  const startRendering = section => renderSection(pdf, section).catch(reportFailure);
  const observer = new IntersectionObserver(entries => {
    for (const {target, isIntersecting} of entries) {
      if (isIntersecting) {
        nearbySections.add(target);
        startRendering(target);
      } else {
        nearbySections.delete(target);
        target.replaceChildren();
      }
    }
  }, {root: document, rootMargin: '50% 0px'});

  const {width, height} = (await pdf.getPage(1)).getViewport({scale: 1});
  for (let index = 0; index < pdf.numPages; index++) {
    const section = document.body.appendChild(document.createElement('section'));
    section.style.aspectRatio = width / height;
    sections.push(section);
    observer.observe(section);
  }

  const counter = document.body.appendChild(document.createElement('output'));
  const updateCounter = () => (counter.textContent = getFirstVisiblePageNumber() + ' / ' + pdf.numPages);
  updateCounter();
  addEventListener('scroll', updateCounter);

  let zoomTimer;
  visualViewport.addEventListener('resize', () => {
    clearTimeout(zoomTimer);
    zoomTimer = setTimeout(() => nearbySections.forEach(startRendering), ZOOM_DEBOUNCE_MS);
  });
}
loadDocument(showPages);
`,
};
