import { describe, expect, it } from 'vitest';

import { buildHorse, buildPlannedAct } from '@/test/builders';

import { buildCompletionOffers } from './completionOffers';
import type { Horse } from '../records';

const bijou = buildHorse({ name: 'Bijou' });
const eden = buildHorse({ name: 'Eden' });

function buildAct(title: string, horses: Horse[]) {
  return { ...buildPlannedAct({ title, horseIds: horses.map((horse) => horse.id) }), horses };
}

describe('buildCompletionOffers', () => {
  it('offers acts with different titles separately', () => {
    const offers = buildCompletionOffers([buildAct('Flu', [bijou]), buildAct('Herpes', [bijou])], [bijou.id]);

    expect(offers.map((offer) => offer.title)).toEqual(['Flu', 'Herpes']);
  });

  it('combines the acts that different horses have under one title', () => {
    const acts = [buildAct('Flu', [bijou]), buildAct('Flu', [eden])];

    const [offer] = buildCompletionOffers(acts, [bijou.id, eden.id]);

    expect(offer?.matches.map((match) => match.act)).toEqual(acts);
  });

  it('matches only the first of a horse’s acts with one title', () => {
    const firstDose = buildAct('Flu', [bijou]);

    const [offer] = buildCompletionOffers([firstDose, buildAct('Flu', [bijou])], [bijou.id]);

    expect(offer?.matches.map((match) => match.act)).toEqual([firstDose]);
  });

  it('leaves out an act’s horses that get no care', () => {
    const [offer] = buildCompletionOffers([buildAct('Flu', [bijou, eden])], [eden.id]);

    expect(offer?.matches[0]?.horses).toEqual([eden]);
  });

  it('offers nothing for the acts of other horses', () => {
    expect(buildCompletionOffers([buildAct('Flu', [bijou])], [eden.id])).toEqual([]);
  });
});
