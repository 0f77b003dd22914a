<?php

if (!defined('_PS_VERSION_')) {
    exit;
}

/** The shop's products as a visitor who is not signed in sees them. */
class LiveChatWidgetCatalog
{
    const PAGE_SIZE = 50;

    private $context;
    private $languageId;

    public function __construct(Context $context)
    {
        $this->context = $context;
        $this->languageId = (int) $context->language->id;
    }

    public function page($number)
    {
        // One row more than a page tells whether another follows.
        $start = ($number - 1) * self::PAGE_SIZE;
        $rows = Configuration::showPrices()
            ? Product::getProducts($this->languageId, $start, self::PAGE_SIZE + 1, 'id_product', 'ASC', false, true)
            : [];
        if (!is_array($rows)) {
            throw new PrestaShopException('The products could not be read');
        }
        $products = [];
        foreach (array_slice($rows, 0, self::PAGE_SIZE) as $row) {
            $product = new Product((int) $row['id_product'], true, $this->languageId);
            if ($this->isOnShow($product)) {
                $products[] = $this->describe($product);
            }
        }

        return [
            'currency' => $this->context->currency->iso_code,
            'nextPage' => count($rows) > self::PAGE_SIZE ? $number + 1 : null,
            'products' => $products,
        ];
    }

    private function isOnShow(Product $product)
    {
        return $product->visibility !== 'none' && $product->show_price && $product->checkAccess(0);
    }

    private function describe(Product $product)
    {
        $combinations = $product->getAttributeCombinations($this->languageId) ?: [];

        return [
            'id' => (int) $product->id,
            'title' => (string) $product->name,
            'description' => "<div>{$product->description_short}</div>{$product->description}",
            'keywords' => $this->keywords($product, $combinations),
            'price' => $this->lowestPrice($product, $combinations),
            'imageUrl' => $this->imageUrl($product),
            'pageUrl' => $this->context->link->getProductLink($product),
        ] + $this->stock($product, $combinations);
    }

    private function keywords(Product $product, array $combinations)
    {
        $words = array_merge(
            array_column(Product::getProductCategoriesFull($product->id, $this->languageId), 'name'),
            [$product->manufacturer_name, $product->reference, $product->getTags($this->languageId)],
            array_column($combinations, 'attribute_name')
        );

        return array_values(array_unique(array_filter(array_map('strval', $words), 'strlen')));
    }

    private function lowestPrice(Product $product, array $combinations)
    {
        $withTax = Product::getTaxCalculationMethod() !== PS_TAX_EXC;
        $decimals = (int) $this->context->currency->precision;
        $prices = [];
        foreach (array_unique(array_column($combinations, 'id_product_attribute')) ?: [null] as $id) {
            $prices[] = Product::getPriceStatic((int) $product->id, $withTax, $id ? (int) $id : null, $decimals);
        }

        return max(0, min($prices));
    }

    private function stock(Product $product, array $combinations)
    {
        // A combination has a row for each of its attributes.
        $quantities = array_column($combinations, 'quantity', 'id_product_attribute')
            ?: [StockAvailable::getQuantityAvailableByProduct((int) $product->id)];
        $count = 0;
        foreach ($quantities as $quantity) {
            $count += max(0, (int) $quantity);
        }
        $isCounted = (bool) Configuration::get('PS_STOCK_MANAGEMENT');
        $sellsWithoutStock = !$isCounted || Product::isAvailableWhenOutOfStock($product->out_of_stock);
        if (!$product->available_for_order) {
            return ['stock' => null, 'inStock' => false];
        }

        return [
            'stock' => $isCounted && ($count > 0 || !$sellsWithoutStock) ? $count : null,
            'inStock' => $count > 0 || $sellsWithoutStock,
        ];
    }

    private function imageUrl(Product $product)
    {
        $cover = Product::getCover((int) $product->id);
        if (!$cover) {
            return null;
        }

        return $this->context->link->getImageLink(
            $product->link_rewrite,
            (string) $cover['id_image'],
            ImageType::getFormattedName('large')
        );
    }
}
