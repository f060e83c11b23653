import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Layout, SeatCell } from '../../../entities/layout';
import { createSeatNumberSchema } from '../../../entities/layoutEditing';
import { FormTextField } from '../../components/FormTextField';
import { FormSheet } from '../../components/sheets/FormSheet';

type Props = { layout: Layout; seat: SeatCell; onSubmit: (seatNo: string) => void; onClose: () => void };

export const SeatNumberSheet = ({ layout, seat, onSubmit, onClose }: Props): ReactNode => {
  const form = useForm({
    resolver: zodResolver(z.object({ seatNo: createSeatNumberSchema(layout, seat) })),
    defaultValues: { seatNo: seat.seatNo },
  });

  return (
    <FormSheet
      title={`Row ${seat.r + 1}, column ${seat.c + 1}`}
      form={form}
      onSubmit={({ seatNo }) => onSubmit(seatNo)}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="seatNo"
        label="Seat number"
        hint="Letters are allowed. Leave it empty to number the seat automatically."
        autoFocus
        selectTextOnFocus
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheet>
  );
};
