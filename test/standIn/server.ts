import type {OutsideSettings} from '@choba/server/consent/outsideService';
import express from 'express';
import {listen} from '../support/listen';
import {type AggregatorStandIn, aggregatorStandIn} from './aggregator';
import {type GatewayStandIn, gatewayStandIn} from './gateway';
import {CLIENT} from './oauthProvider';
import {type PortalStandIn, portalStandIn} from './portal';

export type StandIn = {
  aggregator: AggregatorStandIn;
  portal: PortalStandIn;
  gateway: GatewayStandIn;
  /** What the server's real clients need to reach each of them. */
  settings: Record<'aggregator' | 'portal' | 'gateway', OutsideSettings>;
  close(): Promise<void>;
};

/** One local server that plays the three outside services. */
export async function startStandIn(): Promise<StandIn> {
  const {server, url, close} = await listen();
  const parts = {
    aggregator: aggregatorStandIn(),
    portal: portalStandIn(),
    gateway: gatewayStandIn(),
  };
  const app = express();
  for (const [name, {router}] of Object.entries(parts)) {
    app.use(`/${name}`, router);
  }
  server.on('request', app);
  const at = (name: string) => ({url: `${url}/${name}`, ...CLIENT});
  const settings = {aggregator: at('aggregator'), portal: at('portal'), gateway: at('gateway')};
  return {...parts, settings, close};
}
