import * as v from 'valibot';
import { Id, Instant, NextPage, PageQuery } from '../api/fields';
import { route } from '../api/route';

const Notice = v.object({
  id: v.string(),
  kind: v.string(),
  title: v.string(),
  body: v.string(),
  /** The screen that it leads to. A push carries the same in its `data.path`. */
  path: v.string(),
  createdAt: Instant,
  readAt: v.nullable(Instant),
});

export const listNotices = route({
  method: 'GET',
  path: '/api/notices',
  access: 'user',
  summary: 'List your notices, newest first, 50 a page',
  query: PageQuery,
  answer: v.object({ notices: v.array(Notice), next: NextPage, unread: v.number() }),
});

export const markNoticesRead = route({
  method: 'POST',
  path: '/api/notices/read',
  access: 'user',
  summary: 'Mark a notice, and all older ones, as read',
  body: v.object({ upTo: Id }),
});

export const registerPushToken = route({
  method: 'PUT',
  path: '/api/sessions/current/push-token',
  access: 'user',
  summary: 'Send notices to this phone for as long as this session lasts',
  body: v.object({
    token: v.pipe(v.string(), v.regex(/^Expo(nent)?PushToken\[[\w-]{1,100}\]$/, 'That is not an Expo push token.')),
  }),
});
