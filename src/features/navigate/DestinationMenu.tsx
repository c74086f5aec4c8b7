import House from 'lucide-react-native/icons/house';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Destination} from '../../domain/navigation/destination';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {ListRow} from '../../shared/components/ListRow';

export type DestinationAction = 'rename' | 'setHome' | 'remove';

interface DestinationMenuProps {
  destination: Destination;
  onClose: (action: DestinationAction | null) => void;
}

export function DestinationMenu({destination, onClose}: DestinationMenuProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <AppText role="heading" variant="title">
        {destination.label}
      </AppText>
      <ListRow icon={Pencil} title={t('navigate.edit.rename')} onPress={() => onClose('rename')} />
      {!destination.isHome && (
        <ListRow
          icon={House}
          tone="success"
          title={t('navigate.edit.setHome')}
          onPress={() => onClose('setHome')}
        />
      )}
      <ListRow
        icon={Trash}
        tone="danger"
        title={t('common.delete')}
        onPress={() => onClose('remove')}
      />
      <Button label={t('common.close')} variant="link" onPress={() => onClose(null)} />
    </>
  );
}
