import { z } from 'zod';

// Zod would try `new Function`, which the web build's content security policy reports as an error.
z.config({ jitless: true });
