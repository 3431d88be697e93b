// The routes that trackers, the partner, browsers and operators call.

import {
  EndedShareSchema,
  PageQuerySchema,
  PartnerCaseListQuerySchema,
  PartnerCasePageSchema,
  PartnerCaseSchema,
  PartnerCaseUpdateRequestSchema,
  PartnerPositionPageSchema,
  SharedPositionSchema,
  TrackerReportRequestSchema,
  TrackerReportResponseSchema,
} from '@spokewatch/shared';
import type { OperationGroup } from './operation';

export const EXTERNAL_OPERATION_GROUPS: OperationGroup[] = [
  {
    tag: 'Tracker',
    securityScheme: 'trackerSecret',
    operations: [
      {
        method: 'post',
        path: '/tracker/reports',
        summary:
          'Store positions and events. Invalid items are skipped and counted',
        body: TrackerReportRequestSchema,
        responses: { 200: TrackerReportResponseSchema },
      },
    ],
  },
  {
    tag: 'Partner',
    securityScheme: 'partnerKey',
    operations: [
      {
        method: 'get',
        path: '/partner/cases',
        summary: 'List cases, newest first',
        query: PartnerCaseListQuerySchema,
        responses: { 200: PartnerCasePageSchema },
      },
      {
        method: 'get',
        path: '/partner/cases/:id',
        summary: 'Get a case',
        responses: { 200: PartnerCaseSchema },
      },
      {
        method: 'patch',
        path: '/partner/cases/:id',
        summary: "Advance a case's status",
        body: PartnerCaseUpdateRequestSchema,
        responses: { 200: PartnerCaseSchema },
      },
      {
        method: 'get',
        path: '/partner/cases/:id/positions',
        summary: 'List the positions of an open stolen case, newest first',
        query: PageQuerySchema,
        responses: { 200: PartnerPositionPageSchema },
      },
    ],
  },
  {
    tag: 'Browser',
    securityScheme: null,
    operations: [
      {
        method: 'get',
        path: '/s/:token',
        summary: 'The Shared View',
        responses: { 200: 'text/html' },
      },
      {
        method: 'get',
        path: '/s/:token/position',
        summary: 'Get the position of a share',
        responses: { 200: SharedPositionSchema, 410: EndedShareSchema },
      },
      {
        method: 'get',
        path: '/payments/return',
        summary: 'Send the browser back to the app after a checkout',
        responses: { 200: 'text/html' },
      },
    ],
  },
  {
    tag: 'Operations',
    securityScheme: null,
    operations: [
      {
        method: 'get',
        path: '/health',
        summary: 'Check that the database answers',
        responses: { 200: 'application/json' },
      },
      {
        method: 'get',
        path: '/openapi.json',
        summary: 'This document',
        responses: { 200: 'application/json' },
      },
    ],
  },
];
