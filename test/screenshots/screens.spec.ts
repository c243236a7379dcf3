import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { difference } from 'es-toolkit';
import { PROJECT_DIRECTORY } from '../../dev/stack/paths';
import { LANGUAGES } from '../../domain/language';
import { MINUTE_MS } from '../../domain/time';
import { TAB_SETS } from '../../src/navigation/tabSets';
import { findOverflowingTexts } from '../support/walk/layoutChecks';
import { expect, test, WALKS_BY_ROLE } from '../support/walk/walkTests';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/screenshots');

/** A walk continues at the last size. */
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

/** Reads the keys of `STACK_SCREENS` from its source, because Node cannot import React Native. */
function readRouteNames() {
  const source = readFileSync(path.join(PROJECT_DIRECTORY, 'src/navigation/screens.ts'), 'utf8');
  return source.match(/\w+(?=: \w+Screen,)/g);
}

/** React Navigation titles the page with the focused route or, when a tab first opens, with the tab. */
async function readFocusedRouteName(page) {
  const title = await page.title();
  const tabs = Object.values(TAB_SETS).flat();
  return tabs.find(({ name }) => name === title)?.rootScreen ?? title;
}

async function resizeScreen(page, viewport) {
  await page.setViewportSize(viewport);
  // A layout that depends on a measured size needs one frame to measure and one to render.
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

async function saveScreenshots(page, pathPrefix) {
  for (const viewport of VIEWPORTS) {
    const fileName = `${pathPrefix}-${viewport.width}.png`;
    await resizeScreen(page, viewport);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    expect.soft(await findOverflowingTexts(page), `overflowing text in ${fileName}`).toEqual([]);
  }
}

// English comes first, so that the images for the README show the untouched sample center.
for (const language of LANGUAGES.toSorted()) {
  test(`every screen fits the phone in ${language}`, async ({ walkScreens }) => {
    test.setTimeout(15 * MINUTE_MS);
    rmSync(path.join(OUTPUT_DIRECTORY, language), { recursive: true, force: true });
    const visitedRouteNames = [];

    for (const role of Object.keys(WALKS_BY_ROLE)) {
      await walkScreens(role, { locale: language }, async (page, stateName) => {
        await saveScreenshots(page, `${language}/${role}/${stateName}`);
        visitedRouteNames.push(await readFocusedRouteName(page));
      });
    }

    expect(difference(readRouteNames(), visitedRouteNames), 'unvisited routes').toEqual([]);
  });
}
