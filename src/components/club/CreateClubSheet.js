import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import ClubNameField from './ClubNameField';
import { useServices } from '../../contexts/ServicesContext';
import { selectUser } from '../../store/auth/authSlice';
import { createClub } from '../../store/club/clubThunks';
import CurrencyField from '../forms/CurrencyField';
import FormSheet from '../modals/FormSheet';
import Notice from '../ui/Notice';

const CreateClubSheet = ({ onClose }) => {
  const dispatch = useDispatch();
  const { system } = useServices();
  const { currency } = useSelector(selectUser);
  const [clubId] = useState(() => system.createId());

  return (
    <FormSheet
      title="New club"
      saveLabel="Create"
      defaultValues={{ name: null, currency }}
      onSave={(values) => dispatch(createClub({ id: clubId, ...values }))}
      onClose={onClose}
    >
      <ClubNameField />
      <CurrencyField
        name="currency"
        label="Currency"
        hint="For the club's finances. It can't be changed later."
      />
      <Notice tone="info">You become its admin, with a code to invite other drivers.</Notice>
    </FormSheet>
  );
};

export default CreateClubSheet;
