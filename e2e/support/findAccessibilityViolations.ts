import { AxeBuilder } from '@axe-core/playwright';

/** Returns one line for each serious or critical violation that axe finds on the page. */
export async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}
