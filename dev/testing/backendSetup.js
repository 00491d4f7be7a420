import { pool } from './database.js';

afterAll(() => pool.end());
