import express from 'express';

export const parseJsonBody = express.json({ limit: '64kb' });
export const parseLargeJsonBody = express.json({ limit: '4mb' });
