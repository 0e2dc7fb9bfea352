import { z } from 'zod';

// The content security policy forbids eval, which zod otherwise tries as each schema is built.
z.config({ jitless: true });
