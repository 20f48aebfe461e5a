import { LOGO_SHAPES, LOGO_VIEW_BOX_SIZE } from '../../src/ui/brand/logoShapes';
import { DARK_COLORS as COLORS } from '../../src/ui/theme/colors';

/** The captions are above the app, where a player's controls do not cover them. */
export const CAPTION_HEIGHT = 100;
export const CHAPTERS = ['Library', 'Backtest', 'Paper trade', 'Alert', 'Scanner'] as const;

export type Chapter = (typeof CHAPTERS)[number];

export interface AppFrame {
  chapter: Chapter;
  caption: string;
  screenshot: Buffer;
  tap?: { x: number; y: number; radius: number };
}

const STYLES = `
  body { margin: 0; height: 100vh; overflow: hidden; font: 600 17px/23px Roboto, system-ui; background: ${COLORS.background}; }
  header { box-sizing: border-box; height: ${CAPTION_HEIGHT}px; padding: 10px 16px; background: ${COLORS.accent}; color: ${COLORS.onFill}; }
  nav { display: flex; gap: 4px; margin-bottom: 8px; font-size: 11px; line-height: 20px; white-space: nowrap; }
  nav span { flex: 1; border-top: 3px solid; opacity: 0.4; }
  nav .current { opacity: 1; }
  img { display: block; width: 100%; }
  .tap { position: absolute; translate: -50% -50%; aspect-ratio: 1; border: 2px solid #fff; border-radius: 50%; background: #fff5; }
  main { box-sizing: border-box; height: 100%; display: grid; align-content: center; gap: 16px; padding: 40px; color: ${COLORS.text}; font-weight: 400; }
  h1 { margin: 0; font-size: 32px; line-height: 38px; color: ${COLORS.textStrong}; }
  small { font-size: 13px; line-height: 18px; color: ${COLORS.textMuted}; }
`;

export function renderAppFrame({ chapter, caption, screenshot, tap }: AppFrame): string {
  const chapters = CHAPTERS.map((name) => `<span class="${name === chapter ? 'current' : ''}">${name}</span>`);
  const tapStyle = tap && `left: ${tap.x}px; top: ${tap.y + CAPTION_HEIGHT}px; width: ${2 * tap.radius}px`;
  return `<style>${STYLES}</style>
    <header><nav>${chapters.join('')}</nav>${caption}</header>
    <img src="data:image/jpeg;base64,${screenshot.toString('base64')}">
    ${tapStyle ? `<div class="tap" style="${tapStyle}"></div>` : ''}`;
}

export function renderTitleFrame(title: string, text: string, footnote: string): string {
  const paths = LOGO_SHAPES.map((shape) => `<path fill="${COLORS[shape.color]}" d="${shape.path}"/>`);
  return `<style>${STYLES}</style>
    <main>
      <svg width="72" viewBox="0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}">${paths.join('')}</svg>
      <h1>${title}</h1>${text}<small>${footnote}</small>
    </main>`;
}
