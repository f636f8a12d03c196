import { z } from 'zod';

// The console's content security policy forbids eval, which zod tries as each schema is defined.
z.config({ jitless: true });
