import type {PublicLine} from './phoneCalls';

export const SITUATIONS = ['accident', 'breakdown', 'expressway'] as const;
export type Situation = (typeof SITUATIONS)[number];

/** A public line, or the profile field that holds a number. */
export type Callee = PublicLine | 'insurerPhone' | 'agentPhone' | 'roadServicePhone';

/** The steps of each situation in order, with the calls that each step offers. */
export const GUIDES = {
  accident: [
    {id: 'secureSafety', callees: []},
    {id: 'hazardLights', callees: []},
    {id: 'injuredPersons', callees: []},
    {id: 'callAmbulance', callees: ['ambulance']},
    {id: 'callPolice', callees: ['police']},
    {id: 'photograph', callees: []},
    {id: 'callInsurer', callees: ['insurerPhone', 'agentPhone']},
  ],
  breakdown: [
    {id: 'hazardLights', callees: []},
    {id: 'stopSafely', callees: []},
    {id: 'passengersOut', callees: []},
    {id: 'triangle', callees: []},
    {id: 'callRoadService', callees: ['roadServicePhone', 'jaf']},
  ],
  expressway: [
    {id: 'reachShoulder', callees: []},
    {id: 'flare', callees: []},
    {id: 'guardrail', callees: []},
    {id: 'callAmbulance', callees: ['ambulance']},
    {id: 'reportKilometrePost', callees: ['police']},
    {id: 'callRoadEmergency', callees: ['roadEmergency']},
    {id: 'callForRecovery', callees: ['insurerPhone', 'roadServicePhone', 'jaf']},
  ],
} as const satisfies Record<Situation, {id: string; callees: Callee[]}[]>;

export type GuideStep = (typeof GUIDES)[Situation][number];
