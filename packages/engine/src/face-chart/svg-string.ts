import type { ImageSize } from '../schemas/primitives';
import type { Scene } from './scene';
import { createSvgDocument, type SvgDocument, type SvgElement } from './svg-document';

type Attributes = Record<string, string | number | undefined>;

/** SVG spells every other attribute that scenes use in kebab case. */
const CAMEL_CASE_ATTRIBUTES = ['viewBox', 'gradientUnits'];

function formatAttribute(name: string, value: string | number): string {
  const svgName = CAMEL_CASE_ATTRIBUTES.includes(name)
    ? name
    : name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
  const escapedValue = String(value).replace(/[&<"]/g, (character) => `&#${character.charCodeAt(0)};`);
  return ` ${svgName}="${escapedValue}"`;
}

function formatTag(tag: string, attributes: Attributes, children: string[] = []): string {
  const attributeText = Object.entries(attributes)
    .map(([name, value]) => (value === undefined ? '' : formatAttribute(name, value)))
    .join('');
  return `<${tag}${attributeText}>${children.join('')}</${tag}>`;
}

function formatGradient(gradient: SvgDocument['gradients'][number]): string {
  const stops = gradient.stops.map(({ offset, hex, opacity }) =>
    formatTag('stop', { offset, stopColor: hex, stopOpacity: opacity }),
  );
  if (gradient.kind === 'radial') return formatTag('radialGradient', { id: gradient.id }, stops);
  const [x1, y1] = gradient.start;
  const [x2, y2] = gradient.end;
  return formatTag(
    'linearGradient',
    { id: gradient.id, gradientUnits: 'userSpaceOnUse', x1, y1, x2, y2 },
    stops,
  );
}

function formatElement(element: SvgElement): string {
  const children = element.tag === 'g' ? element.children.map(formatElement) : [];
  return formatTag(element.tag, { ...element.attributes }, children);
}

interface SvgOptions extends Partial<ImageSize> {
  /** Must differ between drawings that are inlined in one document. */
  idPrefix?: string;
}

/** Returns `scene` as an `<svg>` element with a transparent background. */
export function renderSceneToSvg(
  scene: Scene,
  { idPrefix = 'chart', width, height }: SvgOptions = {},
): string {
  const { viewBox, gradients, clipPaths, elements } = createSvgDocument(scene, idPrefix);
  const definitions = [
    ...gradients.map(formatGradient),
    ...clipPaths.map(({ id, path }) =>
      formatTag('clipPath', { id }, [formatTag('path', { d: path, clipRule: 'evenodd' })]),
    ),
  ];
  return formatTag('svg', { xmlns: 'http://www.w3.org/2000/svg', viewBox, width, height }, [
    formatTag('defs', {}, definitions),
    ...elements.map(formatElement),
  ]);
}
