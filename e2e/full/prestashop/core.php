<?php

// Stands in for the classes of PrestaShop that the module uses, over JSON files in SHOP_DIR.

define('_PS_VERSION_', '8.1.0');
define('PS_TAX_EXC', 1);

function readShopFile($name)
{
    return json_decode(file_get_contents(getenv('SHOP_DIR') . "/$name.json"), true);
}

class PrestaShopException extends Exception
{
}

class Configuration
{
    public static function get($key)
    {
        return readShopFile('configuration')[$key] ?? false;
    }

    public static function getGlobalValue($key)
    {
        return self::get($key);
    }

    public static function updateValue($key, $value)
    {
        $all = [$key => $value] + readShopFile('configuration');

        return (bool) file_put_contents(getenv('SHOP_DIR') . '/configuration.json', json_encode($all));
    }

    public static function updateGlobalValue($key, $value)
    {
        return self::updateValue($key, $value);
    }

    public static function deleteByName($key)
    {
        return self::updateValue($key, null);
    }

    public static function showPrices()
    {
        return true;
    }
}

class Tools
{
    public static function getValue($key, $default = false)
    {
        return $_POST[$key] ?? $_GET[$key] ?? $default;
    }
}

class Link
{
    public function getModuleLink($module, $controller, array $params, $ssl, $languageId)
    {
        $query = http_build_query(['fc' => 'module', 'module' => $module, 'controller' => $controller] + $params);

        return "http://{$_SERVER['HTTP_HOST']}/index.php?$query";
    }

    public function getProductLink($product)
    {
        return "http://{$_SERVER['HTTP_HOST']}/{$product->id}-{$product->link_rewrite}.html";
    }

    public function getImageLink($name, string $id, $type)
    {
        return "http://{$_SERVER['HTTP_HOST']}/$id-$type/$name.jpg";
    }
}

class Context
{
    public $link;
    public $language;
    public $currency;
    public $employee;

    public function __construct()
    {
        $this->link = new Link();
        $this->language = (object) ['id' => 1, 'locale' => 'en-US'];
        $this->currency = (object) ['iso_code' => 'EUR', 'precision' => '2'];
        $this->employee = (object) ['email' => 'maya@example.com'];
    }
}

class Module
{
    public $name, $tab, $version, $author, $need_instance, $bootstrap;
    public $ps_versions_compliancy, $displayName, $description;
    protected $context;

    public function __construct()
    {
        $this->context = new Context();
    }

    public function install()
    {
        return true;
    }

    public function uninstall()
    {
        return true;
    }

    public function registerHook($name)
    {
        return method_exists($this, "hook$name");
    }
}

class ModuleFrontController
{
    protected $context;

    public function __construct()
    {
        $this->context = new Context();
    }
}

class ImageType
{
    public static function getFormattedName($name)
    {
        return "{$name}_default";
    }
}

class StockAvailable
{
    public static function getQuantityAvailableByProduct($id)
    {
        return (int) (new Product($id))->quantity;
    }
}

/** As in PrestaShop, numbers that come from the database are strings. */
class Product
{
    public $id, $name, $link_rewrite;
    public $description_short = '<p>Light &amp; cool</p>';
    public $description = null;
    public $reference = '';
    public $manufacturer_name = false;
    public $visibility = 'both';
    public $show_price = '1';
    public $available_for_order = '1';
    public $out_of_stock = '0';
    public $quantity = '5';
    public $price = '40.000000';
    public $isForMembers = false;
    public $hasCover = true;
    public $combinations = [];

    public function __construct($id)
    {
        static $products;
        $products = $products ?? readShopFile('products');
        $this->id = $id;
        $this->name = "Chemise d’été $id";
        $this->link_rewrite = "chemise-$id";
        foreach ($products[$id - 1] as $field => $value) {
            $this->$field = $value;
        }
    }

    public static function getProducts($languageId, $start, $limit, $orderBy, $way, $category, $onlyActive)
    {
        $ids = array_slice(array_keys(readShopFile('products')), $start, $limit);

        return array_map(function ($index) {
            return ['id_product' => (string) ($index + 1)];
        }, $ids);
    }

    public static function getPriceStatic(int $id, bool $withTax, $combinationId, int $decimals)
    {
        $product = new self($id);
        $extras = array_column($product->combinations, 'price', 'id_product_attribute');
        $price = $product->price + ($combinationId ? $extras[$combinationId] : 0);

        return round($price * ($withTax ? 1.2 : 1), $decimals);
    }

    public static function getTaxCalculationMethod()
    {
        return 0;
    }

    public static function getProductCategoriesFull($id, $languageId)
    {
        return [3 => ['id_category' => '3', 'name' => 'Shirts']];
    }

    public static function getCover($id)
    {
        return (new self($id))->hasCover ? ['id_image' => "1$id"] : false;
    }

    public static function isAvailableWhenOutOfStock($outOfStock)
    {
        return $outOfStock === '1';
    }

    public function checkAccess($customerId)
    {
        return !$this->isForMembers;
    }

    public function getAttributeCombinations($languageId)
    {
        return $this->combinations;
    }

    public function getTags($languageId)
    {
        return '';
    }
}
