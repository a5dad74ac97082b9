import { describe, expect, it } from 'vitest';

import { removeOverlappingLabels } from './label-layout';

const CASTLE = { x: 100, y: 100, text: '松江城' };

describe('removeOverlappingLabels', () => {
  it('drops the later of two labels 20 pixels apart on one line', () => {
    expect(removeOverlappingLabels([CASTLE, { x: 120, y: 100, text: '松江神社' }])).toEqual([CASTLE]);
  });

  it('keeps two labels 20 pixels apart vertically', () => {
    expect(removeOverlappingLabels([CASTLE, { x: 100, y: 120, text: '松江神社' }])).toHaveLength(2);
  });
});
