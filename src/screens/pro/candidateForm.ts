import {z} from 'zod';
import {tipFormSchema} from '../library/tipForm';

/** Only a selected candidate must be a valid tip. */
export const candidateFormSchema = z.object({
  candidates: z.array(
    z.discriminatedUnion('selected', [
      z.object({selected: z.literal(true), text: tipFormSchema.shape.text}),
      z.object({selected: z.literal(false), text: z.string()}),
    ]),
  ),
});

export type CandidateFormValues = z.infer<typeof candidateFormSchema>;
