import {portalImportSchema, portalLinkSchema} from '@choba/core/api/portal';
import {parse} from '@choba/core/validation';
import {callerOf} from '../auth/caller';
import type {Feature} from '../feature';
import {type Limit, spend} from '../http/rateLimit';
import {beginPortalLink, finishPortalImport} from './portalImport';

const LINKS: Limit = {name: 'portal', most: 20, minutes: 10};

export const portal: Feature = {
  routes(router, services) {
    router.post('/portal/link', async (req, res) => {
      const {userId} = callerOf(res);
      const {taxYear} = parse(portalLinkSchema, req.body);
      await spend(services, LINKS, userId);
      res.json(await beginPortalLink(services, userId, taxYear));
    });

    router.post('/portal/import', async (req, res) => {
      const request = parse(portalImportSchema, req.body);
      res.json(await finishPortalImport(services, callerOf(res).userId, request));
    });
  },
};
