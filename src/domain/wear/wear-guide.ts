import type { WearPattern } from './wear-analysis';

interface PatternGuide {
  name: string;
  signs: string;
  cause: string;
}

/** Describes the patterns. What to change is decided on the server, with the session's readings. */
export const PATTERN_GUIDES: Record<WearPattern, PatternGuide> = {
  even_wear: {
    name: 'Even wear',
    signs:
      'Fine ripples, like wet sand, right out to the edge. Both sides of each groove are level.',
    cause: 'The tire is working in its range.',
  },
  cold_tear: {
    name: 'Cold tear',
    signs: 'Deep half-moon flaps in a band of even width. A fingernail lifts them.',
    cause:
      'A hot surface on a cold carcass: too much pressure, too little preheating or the wrong compound.',
  },
  hot_tear: {
    name: 'Hot tear',
    signs:
      'Shallow, wide, melted streaks that curve toward the center. A nail can’t get under them.',
    cause:
      'The whole tire overheats: usually low pressure, or else wheelspin or too soft a compound.',
  },
  graining: {
    name: 'Graining',
    signs: 'Small rolls or pills of rubber on the surface.',
    cause:
      'Sliding before the tire is up to temperature, or a compound that doesn’t suit the track.',
  },
  blistering: {
    name: 'Blistering',
    signs: 'Bubbles or craters, in patches.',
    cause: 'Sustained overheating. Stop riding and see the tire vendor.',
  },
  rebound_too_slow: {
    name: 'Slow rebound',
    signs: 'The leading edge of each groove stands higher than the trailing edge.',
    cause: 'Too much rebound damping.',
  },
  rebound_too_fast: {
    name: 'Fast rebound',
    signs: 'The leading edge of each groove sits lower, leaving a lip on the trailing edge.',
    cause: 'Too little rebound damping. Coasting can leave similar marks.',
  },
  geometry_narrow_band: {
    name: 'Narrow band',
    signs: 'An unbroken band, 5 to 10 mm wide, in the middle of the shoulder.',
    cause: 'Too little weight on the front.',
  },
  geometry_broad_band: {
    name: 'Broad band',
    signs: 'A broad torn band on the outer third of the tread.',
    cause: 'Too much weight on the front.',
  },
};

export const WEAR_DISCLAIMER =
  'A photo can’t show everything, and this reading can be wrong. Ask your tire vendor before riding on a torn or blistered tire.';

export const GUIDE_SOURCES = [
  {
    title: 'The race track tyre wear guide',
    publisher: 'UK Race Support',
    year: null,
    url: 'https://www.ukracesupport.com/pages/the-race-track-tyre-wear-guide-common-types-and-their-causes',
  },
  {
    title: 'Reading motorcycle tires on track (French)',
    publisher: '40tude',
    year: 2022,
    url: 'https://github.com/40tude/40tude.github.io/blob/01471357effb37d984433ad87962b95dc6728c54/docs/07_moto/006_lecture_des_pneus/lecture_des_pneus.md',
  },
  {
    title: 'Tire wear patterns guide',
    publisher: 'Send-It project (GitHub)',
    year: 2026,
    url: 'https://github.com/CG-67-R1/Send-It/blob/64a5e7c1bd4db5c7a5de8631908a5c4b201d1321/docs/gpt-knowledge/tire-wear-patterns-comprehensive.md',
  },
  {
    title: 'Michelin’s MotoGP technical director on graining',
    publisher: 'Paddock GP',
    year: null,
    url: 'https://www.paddock-gp.com/en/exclusif-technique-le-graining-cest-arrive-plus-tard-chez-rossi-et-il-netait-pas-gene-part-33-nicolas-goubert/',
  },
];
