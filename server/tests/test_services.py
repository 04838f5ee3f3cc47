from threadpoolctl import threadpool_info


def test_matrix_products_use_one_thread(production_services):
    numpy_pools = [pool for pool in threadpool_info() if "numpy" in pool["filepath"]]

    assert all(pool["num_threads"] == 1 for pool in numpy_pools)
