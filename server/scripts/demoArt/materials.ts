import { blurred, define, group, line, type Art } from './svg';

interface Surface {
  /** How far in from its outline a shape curves. */
  roundness: number;
  /** How high it rises. Pale food looks dirty unless this is low. */
  depth?: number;
  /** The frequency of the surface's bumps, their height, and how far they fray the outline. */
  grain?: { frequency: number; height: number; fray: number };
  gloss: number;
}

const LIGHT = '<feDistantLight azimuth="240" elevation="55"/>';
// Food's shadows turn amber, not grey: red fades least as the light falls off.
const WARM_SHADE = '0.38 0 0 0 0.52  0.58 0 0 0 0.355  0.76 0 0 0 0.21  0 0 0 0 1';

function relief({ roundness, grain }: Surface): string {
  const dome = `<feGaussianBlur in="body" stdDeviation="${roundness}" result="dome"/>`;
  if (!grain) return `<feOffset in="SourceGraphic" result="body"/>${dome}<feOffset result="height"/>`;
  return `<feTurbulence type="fractalNoise" baseFrequency="${grain.frequency}" numOctaves="2" result="noise"/>
    <feDisplacementMap in="SourceGraphic" in2="noise" scale="${grain.fray}" xChannelSelector="R" yChannelSelector="G" result="body"/>
    ${dome}
    <feComposite in="dome" in2="noise" operator="arithmetic" k2="${1 - grain.height}" k3="${grain.height}" result="height"/>`;
}

/** Turns flat shapes into solid food: it rounds them, lights them, and drops their shadow. */
function material(surface: Surface): (...art: Art[]) => string {
  const depth = surface.depth ?? surface.roundness * 2;
  const filter = define(
    'filter',
    'x="-15%" y="-18%" width="134%" height="148%"',
    `${relief(surface)}
    <feDiffuseLighting in="height" surfaceScale="${depth}">${LIGHT}</feDiffuseLighting>
    <feGaussianBlur stdDeviation="${surface.grain ? 0.4 : 1.6}"/>
    <feColorMatrix values="${WARM_SHADE}"/>
    <feComposite in2="body" operator="arithmetic" k1="1.2" result="shaded"/>
    <feSpecularLighting in="height" surfaceScale="${depth}" specularConstant="${surface.gloss}" specularExponent="42" lighting-color="#fff6e4">
      <feDistantLight azimuth="240" elevation="22"/>
    </feSpecularLighting>
    <feGaussianBlur stdDeviation="0.9"/>
    <feComposite in2="shaded" operator="atop" result="lit"/>
    <feFlood flood-color="#4a1f05" flood-opacity="0.5"/>
    <feComposite in2="dome" operator="in"/>
    <feOffset dx="2" dy="${3 + surface.roundness / 3}"/>
    <feComposite in="lit"/>`,
  );
  return (...art) => group(`filter="${filter}"`, art);
}

export const battered = material({
  roundness: 11,
  grain: { frequency: 0.065, height: 0.34, fray: 16 },
  gloss: 0.5,
});
export const crumbed = material({
  roundness: 10,
  grain: { frequency: 0.17, height: 0.2, fray: 10 },
  gloss: 0.3,
});
export const grilled = material({
  roundness: 9,
  grain: { frequency: 0.055, height: 0.13, fray: 4 },
  gloss: 0.65,
});
export const fluffy = material({
  roundness: 12,
  grain: { frequency: 0.035, height: 0.12, fray: 4 },
  gloss: 0.2,
});
export const glazed = material({ roundness: 6, gloss: 1.05 });
export const tender = material({ roundness: 4, depth: 5.5, gloss: 0.25 });
export const airy = material({
  roundness: 9,
  depth: 8,
  grain: { frequency: 0.2, height: 0.13, fray: 3 },
  gloss: 0,
});

/** The window's reflection on a sauce. */
export function shine(path: string): Art {
  return [blurred(6, line(path, '#ffffff55', 15)), blurred(1, line(path, '#fffaf0b8', 4.5))];
}
