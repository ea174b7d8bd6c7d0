import type { components, paths } from './schema';

type Schemas = components['schemas'];
type Json<Content> = { content: { 'application/json': Content } };
type Method = 'get' | 'post' | 'patch' | 'delete';

export type Reply<Verb extends Method, Path extends keyof paths> = paths[Path][Verb] extends {
  responses: { 200: Json<infer Content> };
}
  ? Content
  : never;

export type Body<Verb extends Method, Path extends keyof paths> = paths[Path][Verb] extends {
  requestBody?: Json<infer Content>;
}
  ? Content
  : never;

export type Contest = Schemas['ContestSummary'];
export type Event = Schemas['Event'];
export type FilePlan = Schemas['FilePlan'];
export type Invitation = Schemas['Invitation'];
export type Operator = Schemas['Operator'];
export type Question = Schemas['Question'];
export type Result = Schemas['Result'];
export type ResultLine = Schemas['ResultLine'];

export type Details = Body<'patch', '/operator/events/{id}'>;
export type Instructions = Body<'post', '/operator/imports/{id}/plan'>;
export type ResultChange = Body<'patch', '/operator/results/{id}'>;
export type WantedRuling = Body<'post', '/operator/rulings'>;
export type Ruling = Reply<'get', '/operator/rulings'>['items'][number];
export type Dossier = Reply<'get', '/operator/drivers'>['items'][number];
export type Report = Reply<'get', '/operator/reports'>['items'][number];
