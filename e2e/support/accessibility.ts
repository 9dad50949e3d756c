import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

export async function expectNoSeriousViolations(page: Page): Promise<void> {
  // Legacy mode skips the extra tab that axe otherwise opens for cross-origin frames.
  const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
  const findings = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
  expect.soft(findings, page.url()).toEqual([]);
}
