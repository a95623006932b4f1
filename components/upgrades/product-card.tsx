import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Card, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useProduct } from '@/hooks/upgrades/use-product';
import { useIsOnline } from '@/hooks/use-is-online';
import type { ProductId } from '@/shared/upgrades/entitlement';
import type { Account } from '@/stores/account/account';

import { PRODUCTS } from './products';
import { TransferPrompt } from './transfer-prompt';

interface ProductCardProps {
  account: Account;
  productId: ProductId;
}

export function ProductCard({ account, productId }: ProductCardProps): ReactElement {
  const { name, icon, benefit } = PRODUCTS[productId];
  const product = useProduct(account, productId);
  const isOnline = useIsOnline();

  const purchaseButton = product.localizedPrice ? (
    <Button
      label={`Get ${name} for ${product.localizedPrice}`}
      isDisabled={!isOnline}
      isLoading={product.isPurchasing}
      onPress={product.startPurchase}
    />
  ) : (
    <Button
      label={product.isLoadingPrice ? 'Loading the price' : 'Price unavailable. Try again'}
      tone="neutral"
      isLoading={product.isLoadingPrice}
      onPress={product.reloadPrice}
    />
  );
  const transferPrompt = product.transferablePurchase && (
    <TransferPrompt
      account={account}
      purchases={[product.transferablePurchase]}
      onClose={product.closeTransfer}
    />
  );
  const offer = product.isIncluded ? (
    <Text variant="caption">With All bonus words, you already see no ads.</Text>
  ) : (
    (transferPrompt ?? purchaseButton)
  );

  return (
    <Card backgroundColor={product.isOwned ? '$tint' : '$surface'}>
      <Row>
        <Icon name={icon} color="linkText" size={22} />
        <Text variant="heading" role="heading" flex={1}>
          {name}
        </Text>
      </Row>
      <Text>{benefit}</Text>
      {product.isOwned ? (
        <Row accessible aria-label={`${name}: owned`} gap="$xs">
          <Icon name="checkmark-circle" color="successText" />
          <Text variant="label" color="$successText">
            Owned
          </Text>
        </Row>
      ) : (
        offer
      )}
    </Card>
  );
}
