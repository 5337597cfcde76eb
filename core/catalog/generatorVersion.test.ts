import { createHash } from 'node:crypto';

import { generateParts, getDefaultParams, planTemplates } from '.';
import { getDefaultConstructionSettings } from '../construction';
import outputHashes from './testing/outputHashes.json';
import { repairParams } from './testing/planCases';

const METRIC = getDefaultConstructionSettings('mm');
const APPEARANCE = {
  material: 'melamine',
  finishId: 'oak',
  frontMaterial: 'mdf',
  frontFinishId: 'navy',
};

function hashOutput(template) {
  const getLimits = (bound) => Object.fromEntries(template.params.map((p) => [p.key, p[bound]]));
  const outputs = [
    [getDefaultParams(template, 'mm'), METRIC],
    [getDefaultParams(template, 'in'), getDefaultConstructionSettings('in')],
    [getLimits('min'), METRIC],
    [getLimits('max'), { ...METRIC, slideMount: 'undermount' }],
  ].map(([input, construction]) => {
    const params = repairParams(template, input, construction);
    const { parts, hardware } = generateParts(template, params, { ...APPEARANCE, construction });
    return { parts, hardware };
  });
  // Rewording a label changes nothing that is cut or bought.
  const json = JSON.stringify(outputs, (key, value) => (key === 'label' ? undefined : value));
  return createHash('sha256').update(json).digest('hex').slice(0, 16);
}

// When this fails, increment the plan's generatorVersion and append the received hash to its list
// in outputHashes.json. Never edit a released hash: saved projects would change without notice.
it.each(planTemplates)('$id gives the output recorded for its generatorVersion', (template) => {
  expect(hashOutput(template)).toBe(outputHashes[template.id]?.[template.generatorVersion - 1]);
});
