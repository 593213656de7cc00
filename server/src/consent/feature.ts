import {APP_RETURN_URL, consentResultSchema} from '@choba/core/api/consent';
import {parse} from '@choba/core/validation';
import type {Feature} from '../feature';
import {RETURN_PATH} from './consents';

export const consent: Feature = {
  publicRoutes(router) {
    // The in-app browser closes before it gets here. This page is for a flow that ended outside
    // the app. It grants nothing: the app finishes the consent under its own token.
    router.get(RETURN_PATH, (req, res) => {
      // Form encoding leaves no character that could end the attribute.
      const query = new URLSearchParams(parse(consentResultSchema, req.query)).toString();
      res.type('html').send(`<!doctype html>
<html lang="ja">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>帳場 Choba</title>
<p style="font: bold 18px sans-serif; margin-top: 40vh; text-align: center">
<a href="${APP_RETURN_URL}?${query.replaceAll('&', '&amp;')}">帳場に戻る / Back to Choba</a>`);
    });
  },

  tasks: {
    async forgetAbandonedConsents({db, now}) {
      await db.rows('DELETE FROM consents WHERE expires_at < $1', [now()]);
    },
  },
  schedule: ['15 * * * * forgetAbandonedConsents'],
};
